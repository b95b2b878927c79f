import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class ScriptedHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.requests.append((self.headers, self.rfile.read(int(self.headers["Content-Length"]))))
        if self.server.status is None:
            self.server.is_closing.wait()
            return
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(self.server.body)


@contextmanager
def run_http_server(status, body=b""):
    """Serve one fixed response on loopback and record the requests. With `status=None`, never answer."""
    with ThreadingHTTPServer(("127.0.0.1", 0), ScriptedHandler) as http_server:
        http_server.status, http_server.body, http_server.requests = status, body, []
        http_server.is_closing = threading.Event()
        http_server.url = f"http://127.0.0.1:{http_server.server_port}"
        threading.Thread(target=http_server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield http_server
        finally:
            http_server.is_closing.set()
            http_server.shutdown()
