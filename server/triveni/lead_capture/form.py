"""The public enquiry form: its questions, and the checking of its answers."""

from collections.abc import Callable, Mapping, Sequence
from functools import partial
from typing import NamedTuple

from triveni.companies.context import CompanyContext
from triveni.core.addresses import normalize_email, normalize_phone
from triveni.core.errors import InvalidInputError
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.values import normalize_value
from triveni.custom_fields.visibility import select_visible_custom_fields
from triveni.lead_capture.form_texts import FORM_TEXTS
from triveni.lead_capture.models import CaptureSource
from triveni.lead_capture.payloads import MAX_NAME_LENGTH, MAX_NOTE_LENGTH, Enquiry, get_text, parse_fields

CONTACT_ANSWER_NAMES = {"name", "phone", "email", "note", "consent"}


class Question(NamedTuple):
    name: str
    label: str
    # The `type` of an HTML input, `textarea` or `select`.
    input_type: str
    is_required: bool = False
    normalize_answer: Callable[[str], str] = str
    max_length: int = MAX_NAME_LENGTH
    options: Sequence[str] = ()


def list_questions(context: CompanyContext, source: CaptureSource) -> list[Question]:
    """A custom field that has been removed is left out."""
    texts = FORM_TEXTS[context.company.message_language]
    custom_fields = context.session.scalars(select_visible_custom_fields(context).filter_by(entity=CustomEntity.LEAD))
    questions = [
        Question("name", texts["name"], "text", is_required=True),
        Question("phone", texts["phone"], "tel", is_required=True, normalize_answer=normalize_phone),
        Question("email", texts["email"], "email", normalize_answer=normalize_email),
        Question("note", texts["note"], "textarea", max_length=MAX_NOTE_LENGTH),
        *(
            Question(
                str(field.id),
                field.label,
                field.type,
                field.required,
                partial(normalize_value, field),
                options=field.options,
            )
            for field in custom_fields
        ),
    ]
    questions_by_name = {question.name: question for question in questions}
    return [questions_by_name[name] for name in ["name", "phone", *source.form_fields] if name in questions_by_name]


def find_valid_answer(question: Question, text: str) -> str | None:
    try:
        return question.normalize_answer(text) if len(text) <= question.max_length else None
    except (ValueError, InvalidInputError):
        return None


def check_answers(questions: Sequence[Question], fields: Mapping[str, str]) -> tuple[dict[str, str], dict[str, str]]:
    """Return the valid answers in their stored form, and the key in `FORM_TEXTS` of each error."""
    answers = {"consent": "yes"} if fields.get("consent") else {}
    errors = {}
    for question in questions:
        text = get_text(fields, question.name)
        if text and (answer := find_valid_answer(question, text)):
            answers[question.name] = answer
        elif text or question.is_required:
            errors[question.name] = "invalid" if text else "required"
    return answers, errors


def parse_form_enquiry(payload: str) -> Enquiry:
    """`payload` is the JSON of the answers that `check_answers` accepted."""
    answers = parse_fields(payload)
    return Enquiry(
        name=answers["name"],
        phone=answers["phone"],
        email=answers.get("email"),
        note=answers.get("note"),
        custom={name: answer for name, answer in answers.items() if name not in CONTACT_ANSWER_NAMES},
        has_consent="consent" in answers,
    )
