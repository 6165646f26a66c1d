import pytest

from tests.catalogue.support import read_names
from tests.factories import create_product


@pytest.fixture
def search(client):
    return lambda text: read_names(client, search=text)


@pytest.fixture
def search_among(search):
    """Create products with `names`, the first selling best, and return the names found."""

    def create_and_search(text, *names):
        for sales_rank, name in enumerate(names, start=1):
            create_product(name=name, sales_rank=sales_rank)
        return search(text)

    return create_and_search
