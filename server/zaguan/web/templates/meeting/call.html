{# A meeting whose call is open. The script shows one `data-screen` at a time. #}
{% extends "meeting/layout.html" %}
{% from "macros.html" import icon %}
{% from "meeting/macros.html" import copy_link_button, media_controls, message_screen, retry_button %}

{% block head %}
{{ super() }}
<script type="module" src="/static/meeting/main.js"></script>
{% endblock %}

{% block body %}
<main>
  <section class="page preview" data-screen="preview">
    <header>
      <p class="caption">{{ agency_name }}</p>
      <h1 class="title" tabindex="-1">Sesión con {{ host_name }}</h1>
      <p class="secondary">{{ start_time_text }} a {{ end_time_text }}, hora del centro de México</p>
    </header>
    <div class="stage">
      <video class="local-video" data-when="camera-on" aria-label="Tu cámara" autoplay muted playsinline></video>
      <div class="stage-message" data-when="media-pending">
        <span class="icon-circle">{{ icon("videocam-outline") }}</span>
        <p>Toca «Permitir» para usar tu cámara y tu micrófono.</p>
      </div>
      <div class="stage-message" data-when="camera-off" hidden>
        <span class="icon-circle">{{ icon("person") }}</span>
        <p>Tu cámara está apagada.</p>
      </div>
      <div class="controls">{{ media_controls() }}</div>
    </div>
    <p class="camera-notice" role="status" data-when="camera-unavailable" hidden>
      No pudimos usar tu cámara, pero puedes seguir solo con audio. Para que te vean, permite la
      cámara en los ajustes de este sitio y enciéndela.
    </p>
    <noscript><p class="camera-notice">Activa JavaScript en tu navegador para entrar.</p></noscript>
    <button type="button" class="button" data-action="join" data-needs-media disabled>
      <span data-when="camera-on">Entrar a la sesión</span>
      <span data-when="camera-off" hidden>Entrar solo con audio</span>
    </button>
    <p class="caption centered">Nadie te ve ni te escucha hasta que entres.</p>
  </section>

  <section class="stage call" data-screen="call" hidden>
    <video id="remote-video" aria-label="Cámara de la otra persona" autoplay muted playsinline></video>
    <audio id="remote-audio" autoplay></audio>
    <div class="stage-message" role="status">
      <span class="icon-circle">{{ icon("person") }}</span>
      <h1 id="call-status" class="heading" tabindex="-1">Conectando…</h1>
      <p id="call-hint"></p>
    </div>
    <div class="call-header">
      <p class="call-label">{{ agency_name }}</p>
      <p id="remote-muted" class="call-label" hidden>{{ icon("mic-off") }}Silenció su micrófono</p>
    </div>
    <div class="stage self-view">
      <video class="local-video" data-when="camera-on" aria-label="Tu cámara" autoplay muted playsinline></video>
      <span data-when="camera-off" hidden>{{ icon("videocam-off") }}</span>
    </div>
    <div class="call-footer">
      <button type="button" class="button" data-action="resume-playback" hidden>Activar sonido</button>
      <p class="call-label" role="status" data-when="camera-unavailable" hidden>Sin acceso a tu cámara</p>
      <div class="controls">
        {{ media_controls() }}
        <button type="button" class="control control-hang-up" data-action="hang-up" aria-label="Colgar">
          <span class="control-face">{{ icon("call") }}</span>
        </button>
      </div>
    </div>
  </section>

  {% call message_screen("denied", "mic-off", "Falta permiso para usar tu micrófono") %}
  <p class="secondary">Lo necesitas para hablar. La cámara es opcional.</p>
  <ol class="card meeting-steps">
    <li><span class="icon-tile">1</span>Toca el ícono que está junto a la dirección de esta página.</li>
    <li><span class="icon-tile">2</span>Abre «Permisos» o «Configuración del sitio web».</li>
    <li><span class="icon-tile">3</span>Permite el micrófono y la cámara.</li>
  </ol>
  {# After a refusal, Safari prompts again only once the page is reloaded. #}
  {{ retry_button(action="reload") }}
  <p class="caption">¿Estás dentro de WhatsApp o de otra app? Copia la liga y ábrela en Safari o en Chrome.</p>
  {{ copy_link_button(join_url) }}
  {% endcall %}

  {% call message_screen("unavailable", "mic-off", "No pudimos usar tu micrófono") %}
  <p class="secondary">Termina cualquier otra llamada y revisa que tu equipo tenga micrófono.</p>
  {{ retry_button() }}
  {% endcall %}

  {% call message_screen("insecure", "lock-closed-outline", "La llamada necesita una conexión segura") %}
  <p class="secondary">Tu navegador solo permite usar la cámara en ligas que empiezan con https. Avísale a tu asesor.</p>
  {% endcall %}

  {% call message_screen("unsupported", "videocam-off-outline", "Este navegador no permite videollamadas") %}
  <p class="secondary">Copia la liga y ábrela en una versión reciente de Safari o de Chrome.</p>
  {{ copy_link_button(join_url) }}
  {% endcall %}

  {% call message_screen("full", "people-outline", "La sala está llena", tone="info") %}
  <p class="secondary">Ya hay dos personas en la sesión. Si la tienes abierta en otra pestaña o en otro equipo, ciérrala ahí.</p>
  {{ retry_button() }}
  {% endcall %}

  {% call message_screen("failed", "cloud-offline-outline", "No pudimos conectar la llamada") %}
  <p class="secondary">Revisa tu internet, o cambia entre wifi y datos móviles.</p>
  {{ retry_button() }}
  {% endcall %}

  {% call message_screen("left", "checkmark-circle-outline", "Saliste de la sesión", tone="success") %}
  <p class="secondary">Tu cámara y tu micrófono están apagados. Ya puedes cerrar esta página.</p>
  {{ retry_button("Volver a entrar") }}
  {% endcall %}
</main>
{% endblock %}
