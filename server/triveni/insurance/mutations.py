from typing import Literal

from triveni.companies.context import CompanyContext
from triveni.companies.mutations import BaseMutation
from triveni.insurance.claims.schemas import ClaimCreate, ClaimUpdate
from triveni.insurance.claims.service import create_claim, update_claim
from triveni.insurance.phone_reminders import log_phone_reminder
from triveni.insurance.policies import create_policy, update_policy
from triveni.insurance.premiums.schemas import PremiumPaymentCreate
from triveni.insurance.premiums.service import record_premium_payment
from triveni.insurance.schemas import PolicyCreate, PolicyUpdate, ReminderReference


class PolicyCreateMutation(BaseMutation):
    type: Literal["policy.create"]
    payload: PolicyCreate

    def apply_write(self, context: CompanyContext) -> int:
        return create_policy(context, self.add_record_id(self.payload)).status


class PolicyUpdateMutation(BaseMutation):
    type: Literal["policy.update"]
    payload: PolicyUpdate

    def apply_write(self, context: CompanyContext) -> int:
        update_policy(context, self.record_id, self.payload)
        return 200


class PremiumPaymentCreateMutation(BaseMutation):
    type: Literal["premium_payment.create"]
    payload: PremiumPaymentCreate

    def apply_write(self, context: CompanyContext) -> int:
        return record_premium_payment(context, self.add_record_id(self.payload)).status


class ClaimCreateMutation(BaseMutation):
    type: Literal["claim.create"]
    payload: ClaimCreate

    def apply_write(self, context: CompanyContext) -> int:
        return create_claim(context, self.add_record_id(self.payload)).status


class ClaimUpdateMutation(BaseMutation):
    type: Literal["claim.update"]
    payload: ClaimUpdate

    def apply_write(self, context: CompanyContext) -> int:
        update_claim(context, self.record_id, self.payload)
        return 200


class PhoneReminderLogMutation(BaseMutation):
    type: Literal["phone_reminder.log"]
    payload: ReminderReference

    def apply_write(self, context: CompanyContext) -> int:
        log_phone_reminder(context, self.payload)
        return 204


InsuranceMutation = (
    PolicyCreateMutation
    | PolicyUpdateMutation
    | PremiumPaymentCreateMutation
    | ClaimCreateMutation
    | ClaimUpdateMutation
    | PhoneReminderLogMutation
)
