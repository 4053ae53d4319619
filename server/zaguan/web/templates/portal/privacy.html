{% extends "base.html" %}
{% from "macros.html" import icon %}

{% block title %}Aviso de privacidad{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/portal/portal.css">
{% endblock %}

{% block body %}
<main class="page">
  <a class="button button-text back-link" href="{{ portal_path }}">{{ icon("chevron-back") }} Volver a mis documentos</a>
  <header>
    <p class="caption">{{ notice.agency_name }}</p>
    <h1 class="title">Aviso de privacidad</h1>
  </header>
  <article class="card stack privacy-notice">
    <h2 class="subheading">Quién cuida tus datos</h2>
    <p>
      {{ notice.agency_name }}{% if notice.agency_address %}, con domicilio en {{ notice.agency_address }},{% endif +%}
      es responsable del tratamiento de tus datos personales, conforme a la Ley Federal de
      Protección de Datos Personales en Posesión de los Particulares.
    </p>

    <h2 class="subheading">Qué datos usamos</h2>
    <p>
      Tus datos de identificación y de contacto, y los datos laborales, fiscales, financieros y
      patrimoniales que aparecen en los documentos que nos entregas. Si subes documentos de otra
      persona, como tu coacreditado, confirmas que conoce este aviso y está de acuerdo.
    </p>

    <h2 class="subheading">Para qué los usamos</h2>
    <p>
      Para integrar tu expediente, solicitar tu crédito hipotecario, darle seguimiento hasta la
      firma y comunicarnos contigo sobre el trámite. Por tratarse de datos financieros y
      patrimoniales, te pedimos tu consentimiento expreso antes de recibir tu primer documento.
    </p>

    <h2 class="subheading">Con quién los compartimos</h2>
    <p>
      Con los bancos e institutos de vivienda ante los que se tramite tu crédito, y con la unidad
      de valuación y la notaría que participen en él, solo para ese fin. También con las
      autoridades, cuando la ley lo exija. Al aceptar este aviso consientes esas transferencias.
    </p>

    <h2 class="subheading">Tus derechos</h2>
    <p>
      Puedes acceder a tus datos, rectificarlos, cancelarlos u oponerte a su uso (derechos ARCO),
      limitar su uso o divulgación y revocar tu consentimiento. Envía tu nombre, una identificación
      y lo que necesitas a este contacto: <strong>{{ notice.contact }}</strong>
    </p>

    <h2 class="subheading">Esta página</h2>
    <p>
      No usa cookies ni herramientas de rastreo. Tu asesor puede ver cuándo la abriste por última
      vez. Cualquier cambio a este aviso se publicará aquí.
    </p>

    <p class="caption">Versión {{ notice_version }}</p>
  </article>
</main>
{% endblock %}
