"""Each stage in words for the client. Final stages have none, since their link is revoked."""

from dataclasses import dataclass

from zaguan.models.credits import Stage


@dataclass(frozen=True)
class StageText:
    heading: str
    hint: str


STAGE_TEXTS = {
    Stage.PROSPECTO: StageText(
        "Estamos iniciando tu solicitud", "El primer paso es reunir tus documentos."
    ),
    Stage.INTEGRACION: StageText(
        "Estamos reuniendo tus documentos", "Cuando estén completos los enviamos al banco."
    ),
    Stage.ENVIADO_BANCO: StageText(
        "El banco está revisando tu solicitud", "Te avisamos en cuanto tengamos su respuesta."
    ),
    Stage.AUTORIZADO: StageText(
        "El banco autorizó tu crédito", "Lo que sigue es el avalúo del inmueble."
    ),
    Stage.AVALUO: StageText(
        "Estamos haciendo el avalúo", "Un perito confirma el valor del inmueble."
    ),
    Stage.FORMALIZACION: StageText(
        "La notaría prepara tu escritura", "Tu asesor te avisará la fecha de la firma."
    ),
    Stage.RECHAZADO: StageText(
        "Tu asesor está revisando otras opciones", "Te buscará para contarte qué sigue."
    ),
}
