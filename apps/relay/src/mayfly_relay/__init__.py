"""The Mayfly relay: stores and forwards opaque bytes between paired devices."""
