"""Socket.IO events that tell the app what to fetch again."""
