"""The outbox of email messages, and its delivery over SMTP."""
