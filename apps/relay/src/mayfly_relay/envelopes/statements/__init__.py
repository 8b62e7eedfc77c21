"""The socket events' statements. A batch takes one array per column and one round trip.

They are built once, so that SQLAlchemy compiles them once and PostgreSQL plans them once per
connection. That plan may be made while the envelope table is empty, so each lookup is written to
leave the planner one choice of index.
"""
