"""Health checks, operator alerts and logging."""
