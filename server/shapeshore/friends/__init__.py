"""Friend requests and lists."""
