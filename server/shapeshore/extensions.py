"""Flask extensions, bound to the application by create_app."""

from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate

jwt = JWTManager()
limiter = Limiter(key_func=get_remote_address)
mail = Mail()
migrate = Migrate(render_as_batch=False)
