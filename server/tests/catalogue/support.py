def read_page(client, headers=None, **query):
    response = client.get("/catalogue", query_string=query, headers=headers)
    assert response.status_code == 200
    return response.json


def read_names(client, headers=None, **query):
    return [item["name"] for item in read_page(client, headers, **query)["items"]]


def read_all_pages(client, **query):
    pages = [read_page(client, **query)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_page(client, cursor=cursor, **query))
    return [page["items"] for page in pages]
