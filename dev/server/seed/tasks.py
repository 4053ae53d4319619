from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.pipeline import SampleData
from zaguan.core.clock import get_day_end, get_today
from zaguan.models.credits import Credit, Stage
from zaguan.models.tasks import Task

# Client, title and days until it is due.
FEATURED_TASKS = (
    ("Luis Ortega Salas", "Llamar a la notaría 48", -3),
    ("Ángela Núñez Ríos", "Pedir fecha de avalúo", -1),
    ("Sofía Treviño Garza", "Enviar expediente a Banorte", 0),
    ("Ángela Núñez Ríos", "Confirmar el enganche con el vendedor", 4),
    ("Paulina Ibáñez Cano", "Revisar las ofertas con Paulina", 1),
)
TITLE_BY_STAGE = {
    Stage.PROSPECTO: "Llamar para precalificar",
    Stage.ENVIADO_BANCO: "Preguntar por el dictamen",
    Stage.AVALUO: "Confirmar la visita del valuador",
    Stage.FORMALIZACION: "Agendar la firma en notaría",
}


def build_task(credit: Credit, title: str, days_until_due: int) -> Task:
    return Task(
        agency_id=credit.agency_id,
        credit_id=credit.id,
        assignee_user_id=credit.broker_user_id,
        title=title,
        due_at=get_day_end(get_today() + timedelta(days=days_until_due)),
        is_all_day=True,
    )


def seed_tasks(session: AsyncSession, data: SampleData) -> None:
    for client_name, title, days_until_due in FEATURED_TASKS:
        session.add(build_task(data.credits_by_client_name[client_name], title, days_until_due))
    for index, credit in enumerate(data.credits_by_client_name.values()):
        if credit.stage in TITLE_BY_STAGE:
            session.add(build_task(credit, TITLE_BY_STAGE[credit.stage], index % 9))
