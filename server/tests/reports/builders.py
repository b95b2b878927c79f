def get_figures(member, name, part="figures", **query):
    return {figure["term"]: figure["amount"] for figure in member.get_json(f"report-tables/{name}", **query)[part]}


def list_cells(member, name, **query):
    return member.list_values(f"report-tables/{name}", "cells", **query)


def list_second_page_cells(member, name, **query):
    cursor = member.get_json(f"report-tables/{name}", limit=1, **query)["nextCursor"]
    return list_cells(member, name, cursor=cursor, **query)
