"""gunicorn reads this file from its working directory. Command-line options override it."""

import os

wsgi_app = "ferrule.production:create_app()"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads keep a process answering while some requests wait for a row lock or for SMTP.
# The connection pool in ferrule/config.py has one connection for each.
threads = 8
# The API and the feed would share the socket's default path.
control_socket_disable = True

accesslog = "-"
# Omits the query string and the request headers, so that no search text or token is logged.
access_log_format = "%(t)s [%({x-request-id}o)s] %(m)s %(U)s %(s)s %(M)sms"
