"""Encrypted media fragments."""
