import json

from dev.api import create_dev_api
from dev.environment import SERVER_DIRECTORY

if __name__ == "__main__":
    document = json.dumps(create_dev_api().openapi(), indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(document + "\n")
