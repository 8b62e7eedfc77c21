"""Scheduled deletion of expired data."""
