"""Reporting and purging everything that the relay holds for one device."""
