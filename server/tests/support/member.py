def read_json(response):
    assert response.is_success, f"status={response.status_code} body={response.text}"
    return response.json()


def read_error(response):
    return response.status_code, response.json().get("code")


def read_field_errors(response):
    assert response.status_code == 422, f"status={response.status_code} body={response.text}"
    return response.json()["fields"]


class Member:
    """A signed-in user's HTTP client. A path without a leading slash is relative to their company."""

    def __init__(self, server, session):
        self.server = server
        self.session = session
        self.user_id = session["user"]["id"]
        self.email = session["user"]["email"]
        self.company_id = None

    def refresh_session(self):
        """Get a new access token, as needed after the clock has advanced by 15 minutes."""
        self.session = read_json(self.server.post("/auth/refresh", refreshToken=self.session["refreshToken"]))

    def request(self, method, path, **options):
        url = path if path.startswith("/") else f"/companies/{self.company_id}/{path}".rstrip("/")
        headers = {"Authorization": f"Bearer {self.session['accessToken']}"} | options.pop("headers", {})
        return self.server.client.request(method, url, headers=headers, **options)

    def get(self, path, /, **query):
        return self.request("GET", path, params=query)

    def post(self, path, /, **body):
        return self.request("POST", path, json=body)

    def patch(self, path, /, **body):
        return self.request("PATCH", path, json=body)

    def delete(self, path):
        return self.request("DELETE", path)

    def get_json(self, path, /, **query):
        return read_json(self.get(path, **query))

    def list_values(self, path, field_name, /, **query):
        return [item[field_name] for item in self.get_json(path, **query)["items"]]
