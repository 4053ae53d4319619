"""The routers of all features, in one list."""

from zaguan.features.agency.router import router as agency_router
from zaguan.features.auth.router import router as auth_router
from zaguan.features.banks.router import router as banks_router
from zaguan.features.calls.router import router as calls_router
from zaguan.features.clients.router import router as clients_router
from zaguan.features.commissions.router import router as commissions_router
from zaguan.features.credits.router import router as credits_router
from zaguan.features.document_packages.router import router as document_packages_router
from zaguan.features.document_templates.router import router as document_templates_router
from zaguan.features.documents.router import router as documents_router
from zaguan.features.goals.router import router as goals_router
from zaguan.features.health.router import router as health_router
from zaguan.features.history.router import router as history_router
from zaguan.features.imports.router import router as imports_router
from zaguan.features.invitations.router import router as invitations_router
from zaguan.features.meetings.router import router as meetings_router
from zaguan.features.offers.router import router as offers_router
from zaguan.features.portal.router import router as portal_router
from zaguan.features.portal_links.router import router as portal_links_router
from zaguan.features.profile.router import router as profile_router
from zaguan.features.reassignment.router import router as reassignment_router
from zaguan.features.recovery.router import router as recovery_router
from zaguan.features.reminders.router import router as reminders_router
from zaguan.features.reports.router import router as reports_router
from zaguan.features.stages.router import router as stages_router
from zaguan.features.tasks.router import router as tasks_router
from zaguan.features.today.router import router as today_router
from zaguan.features.users.router import router as users_router

ROUTERS = (
    agency_router,
    auth_router,
    banks_router,
    calls_router,
    clients_router,
    commissions_router,
    credits_router,
    document_packages_router,
    document_templates_router,
    documents_router,
    goals_router,
    health_router,
    history_router,
    imports_router,
    invitations_router,
    meetings_router,
    offers_router,
    portal_router,
    portal_links_router,
    profile_router,
    reassignment_router,
    recovery_router,
    reminders_router,
    reports_router,
    stages_router,
    tasks_router,
    today_router,
    users_router,
)
