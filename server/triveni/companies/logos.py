import base64
import io

from triveni.companies.context import CompanyContext
from triveni.companies.models import Company
from triveni.companies.permissions import Permission
from triveni.core.images import decode_image
from triveni.core.uploads import Upload

MAX_LOGO_SIZE = (400, 400)


def set_logo(context: CompanyContext, upload: Upload | None) -> None:
    """Store the image as a small PNG without its metadata. None removes the logo."""
    context.require_permission(Permission.COMPANY_MANAGE)
    if upload is None:
        context.company.logo_png = None
        return
    image = decode_image(upload.content).convert("RGBA")
    image.thumbnail(MAX_LOGO_SIZE)
    png_buffer = io.BytesIO()
    image.save(png_buffer, "PNG", exif=b"")
    context.company.logo_png = png_buffer.getvalue()


def get_logo_data_uri(company: Company) -> str | None:
    return f"data:image/png;base64,{base64.b64encode(company.logo_png).decode()}" if company.logo_png else None
