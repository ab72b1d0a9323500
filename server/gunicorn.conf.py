"""Production server settings. gunicorn reads PORT and WEB_CONCURRENCY itself."""

wsgi_app = "shapeshore:create_app()"
worker_class = "gthread"
# A socket holds a thread while it is open, up to realtime.server.MAX_SOCKETS_PER_PROCESS.
# Threads start on demand.
threads = 416
# A configuration error stops the master process instead of restarting workers in a loop.
preload_app = True
