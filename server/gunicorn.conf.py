"""Production server settings. gunicorn reads PORT and WEB_CONCURRENCY itself."""

wsgi_app = "shapeshore:create_app()"
worker_class = "gthread"
threads = 4
# A configuration error stops the master process instead of restarting workers in a loop.
preload_app = True
