"""The sample clients and the state of each one's credit."""

from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from random import Random

from dev.server.seed.names import GIVEN_NAMES, SURNAMES
from dev.server.seed.staff import SampleStaff
from zaguan.core.clock import get_today
from zaguan.models.credits import OPEN_STAGES, Product, Stage
from zaguan.models.users import User


@dataclass(frozen=True)
class SampleCase:
    owner: User
    full_name: str
    bank_name: str
    product: Product
    requested_pesos: int
    stage: Stage
    age_days: int
    days_in_stage: int


def list_featured_cases(broker: User) -> list[SampleCase]:
    """The cases that the other seed modules and the screenshots refer to by name."""
    days_since_signing = min(2, get_today().day - 1)
    case = partial(SampleCase, broker)
    return [
        case(
            "Ángela Núñez Ríos", "Banorte", Product.ADQUISICION, 2_600_000, Stage.INTEGRACION, 9, 8
        ),
        case(
            "Luis Ortega Salas",
            "Santander",
            Product.COFINAVIT,
            1_850_000,
            Stage.FORMALIZACION,
            34,
            4,
        ),
        case(
            "Sofía Treviño Garza", "Banorte", Product.LIQUIDEZ, 3_400_000, Stage.INTEGRACION, 12, 10
        ),
        case("Íñigo Peña Lara", "Scotiabank", Product.TERRENO, 980_000, Stage.PROSPECTO, 0, 0),
        case(
            "Paulina Ibáñez Cano", "BBVA", Product.ADQUISICION, 4_200_000, Stage.AUTORIZADO, 26, 3
        ),
        case(
            "Raúl Cárdenas Mora",
            "HSBC",
            Product.ADQUISICION,
            2_500_000,
            Stage.FIRMADO,
            38,
            days_since_signing,
        ),
    ]


def list_random_cases(staff: SampleStaff, random: Random) -> list[SampleCase]:
    def draw_case(owner: User, stage: Stage, age_days: int, days_in_stage: int) -> SampleCase:
        return SampleCase(
            full_name=" ".join([random.choice(GIVEN_NAMES), *random.sample(SURNAMES, 2)]),
            owner=owner,
            bank_name=random.choice(list(staff.banks_by_name)),
            product=random.choices(list(Product), weights=(10, 2, 1, 1, 2, 4))[0],
            requested_pesos=random.randrange(900_000, 3_200_000, 10_000),
            stage=stage,
            age_days=age_days,
            days_in_stage=days_in_stage,
        )

    brokers = (staff.broker, staff.other_broker)
    cases = [
        draw_case(
            broker, stage, 3 + 9 * index + random.randrange(6), random.randrange(1, 3 + index)
        )
        for index, stage in enumerate(OPEN_STAGES)
        for broker in (*brokers, random.choice((*brokers, staff.admin)))
    ]
    cases += [
        draw_case(broker, stage, random.randrange(60, 90), random.randrange(10, 30))
        for stage in (Stage.RECHAZADO, Stage.CANCELADO)
        for broker in brokers
    ]

    month_end = get_today().replace(day=1) - timedelta(days=1)
    for _ in range(11):
        for broker in (*brokers, random.choice(brokers)):
            days_ago = (get_today() - month_end).days + random.randrange(27)
            cases.append(draw_case(broker, Stage.FIRMADO, days_ago + 55, days_ago))
        month_end = month_end.replace(day=1) - timedelta(days=1)

    cases += [draw_case(staff.other_agency_admin, stage, 20, 5) for stage in OPEN_STAGES[:3]]
    return cases
