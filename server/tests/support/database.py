"""Changes the state of the test database."""


def terminate_other_connections(connection):
    """Close every other connection to this database, as a PostgreSQL restart does."""
    connection.execute(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND usename = current_user"
        " AND pid <> pg_backend_pid()"
    )


def expire_rows(connection, table_name, column_name="expires_at"):
    connection.execute(f"UPDATE {table_name} SET {column_name} = '2000-01-01'")


def count_rows(connection, table_name):
    return connection.execute(f"SELECT count(*) FROM {table_name}").fetchone()[0]
