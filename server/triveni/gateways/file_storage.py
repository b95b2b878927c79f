import posixpath
from typing import IO, Literal

import fsspec


class UrlFileStorage:
    """Stores files under an fsspec URL: a directory, or an object store such as `s3://bucket/path`."""

    def __init__(self, url: str) -> None:
        self.file_system, self.root_path = fsspec.url_to_fs(url)

    def get_path(self, key: str) -> str:
        return f"{self.root_path}/{key}"

    def write_file(self, key: str, content: bytes) -> None:
        self.file_system.makedirs(posixpath.dirname(self.get_path(key)), exist_ok=True)
        self.file_system.pipe_file(self.get_path(key), content)

    def read_file(self, key: str) -> bytes:
        return bytes(self.file_system.cat_file(self.get_path(key)))

    def open_file(self, key: str, mode: Literal["rb", "wb"]) -> IO[bytes]:
        if mode == "wb":
            self.file_system.makedirs(posixpath.dirname(self.get_path(key)), exist_ok=True)
        file: IO[bytes] = self.file_system.open(self.get_path(key), mode)
        return file

    def delete_file(self, key: str) -> None:
        if self.file_system.exists(self.get_path(key)):
            self.file_system.rm_file(self.get_path(key))

    def list_keys(self) -> list[str]:
        return [posixpath.relpath(path, self.root_path) for path in self.file_system.find(self.root_path)]
