"""An in-memory fake of the API with scripted faults. It uses the server's schemas and holds no business rule."""
