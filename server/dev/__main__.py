"""The development server's entry point: `python -m dev`."""

import sys

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError, OperationalError

from app.api import create_api
from dev.database import create_database_if_missing, migrate_database
from dev.services import DevSettings, create_dev_services


def prepare_database(database_url: str) -> None:
    printable_url = make_url(database_url).render_as_string(hide_password=True)
    try:
        create_database_if_missing(database_url)
    except OperationalError as error:
        sys.exit(
            f"PostgreSQL is not running, or refused the connection, at {printable_url}.\n"
            f"Start PostgreSQL, or set DATABASE_URL to a server that is running.\n\n{error.orig}"
        )
    except DBAPIError as error:
        sys.exit(f"Could not create the database {printable_url}: {error.orig}")
    migrate_database(database_url)


def run_server() -> None:
    settings = DevSettings()
    prepare_database(settings.database_url)
    api = create_api(lambda: create_dev_services(settings))
    # The browser preview is served from another origin.
    api.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    uvicorn.run(
        api,
        host=settings.api_host,
        port=settings.api_port,
        log_level=settings.api_log_level,
        access_log=False,
    )


if __name__ == "__main__":
    run_server()
