"""Development tooling. The relay runs in production without this package."""
