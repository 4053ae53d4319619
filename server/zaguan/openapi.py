"""Prints the OpenAPI schema: `python -m zaguan.openapi > openapi.json`."""

import json

from zaguan.main import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))
