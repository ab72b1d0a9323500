"""The moderator's calendar, accounts, audit log and mail digest."""
