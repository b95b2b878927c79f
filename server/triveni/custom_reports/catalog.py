"""What a member can report on, and the ready-made reports."""

from triveni.companies.context import CompanyContext
from triveni.custom_fields.definitions import list_fields
from triveni.custom_reports.schemas import (
    Aggregate,
    DatasetRead,
    ReportCatalog,
    ReportDefinition,
    ReportPreset,
    ReportPresetName,
)
from triveni.datasets.models import DatasetName
from triveni.datasets.registry import build_dataset
from triveni.datasets.schemas import RelativePeriod
from triveni.datasets.visibility import list_visible_datasets

PRESET_DEFINITIONS = {
    ReportPresetName.CONVERSION_BY_SOURCE: ReportDefinition(
        dataset=DatasetName.LEADS,
        group_by="source",
        aggregate=Aggregate.AVERAGE,
        value_field="conversionRate",
        period=RelativePeriod.LAST_12_MONTHS,
    ),
    ReportPresetName.CONVERSION_BY_AGENT: ReportDefinition(
        dataset=DatasetName.LEADS,
        group_by="assigneeId",
        aggregate=Aggregate.AVERAGE,
        value_field="conversionRate",
        period=RelativePeriod.LAST_12_MONTHS,
    ),
    ReportPresetName.SALES_BY_MONTH: ReportDefinition(
        dataset=DatasetName.SALES,
        group_by="date",
        aggregate=Aggregate.SUM,
        value_field="netSales",
        period=RelativePeriod.LAST_12_MONTHS,
    ),
    ReportPresetName.RENEWAL_RATE_BY_INSURER: ReportDefinition(
        dataset=DatasetName.RENEWAL_OUTCOMES,
        group_by="insurer",
        aggregate=Aggregate.AVERAGE,
        value_field="renewalRate",
        period=RelativePeriod.LAST_12_MONTHS,
    ),
    ReportPresetName.RENT_BY_CATEGORY: ReportDefinition(
        dataset=DatasetName.RENTAL_CHARGES,
        group_by="category",
        aggregate=Aggregate.SUM,
        value_field="rent",
        period=RelativePeriod.LAST_12_MONTHS,
    ),
}


def build_catalog(context: CompanyContext) -> ReportCatalog:
    custom_fields = list_fields(context)
    dataset_names = list_visible_datasets(context)
    return ReportCatalog(
        datasets=[
            DatasetRead(name=name, fields=build_dataset(context, name, custom_fields).fields) for name in dataset_names
        ],
        presets=[
            ReportPreset(name=name, definition=definition)
            for name, definition in PRESET_DEFINITIONS.items()
            if definition.dataset in dataset_names
        ],
    )
