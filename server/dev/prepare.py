"""The first step of `npm run dev`: a migrated database with the demo company."""

from dev.demo.loader import load_demo_data
from dev.environment import DevEnvironment
from dev.services import prepare_services


def main() -> None:
    environment = DevEnvironment()
    prepare_services(environment)
    load_demo_data(environment)
    print(
        "\nTriveni is starting. Ctrl-C stops it.\n"
        "  Browser preview  http://localhost:8081\n"
        "  Phone            scan the QR code below with a development build\n"
        f"  Dev inbox        http://localhost:{environment.api_port}/dev/inbox\n"
        f"  API reference    http://localhost:{environment.api_port}/docs\n"
        "  Demo logins      dev/README.md\n"
    )


if __name__ == "__main__":
    main()
