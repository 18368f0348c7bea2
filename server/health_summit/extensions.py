"""Extension instances, bound to the application in `create_app`."""

from celery import Celery
from flask import g
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from health_summit.core.models import Base

db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})
migrate = Migrate()
jwt = JWTManager()
mail = Mail()
socketio = SocketIO()
celery = Celery("health_summit", task_cls="health_summit.core.jobs:TransactionalTask")
# Everyone at the venue shares one IP address, so limits are keyed by user.
limiter = Limiter(key_func=lambda: str(g.current_user.id))
