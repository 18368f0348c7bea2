import factory

from health_summit.ratings.models import Rating
from tests.support.factories import BaseFactory, UserFactory


class RatingFactory(BaseFactory):
    class Meta:
        model = Rating

    user_id = factory.LazyFunction(lambda: UserFactory().id)
    stars = 5
