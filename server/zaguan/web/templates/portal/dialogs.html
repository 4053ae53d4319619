{% from "macros.html" import icon %}

<dialog class="dialog" id="consent-dialog" aria-labelledby="consent-heading">
  <form class="stack" method="dialog">
    <span class="icon-circle">{{ icon("shield-checkmark-outline") }}</span>
    <h2 class="heading" id="consent-heading" tabindex="-1" autofocus>Antes de empezar</h2>
    <p class="secondary">
      Al aceptar, autorizas a {{ portal.agency_name }} a usar tus datos personales, financieros y
      patrimoniales para tramitar tu crédito, según su
      <a href="{{ portal_path }}/privacy">aviso de privacidad</a>.
    </p>
    <div class="dialog-errors" role="alert"></div>
    <button class="button" value="confirm">Acepto el aviso</button>
    <button class="button button-secondary" type="button" data-action="close-dialog">Ahora no</button>
  </form>
</dialog>

<dialog class="dialog sheet" id="source-dialog" aria-labelledby="source-heading">
  <div class="stack">
    <div>
      <h2 class="heading" id="source-heading" tabindex="-1" autofocus></h2>
      <p class="dialog-subject"></p>
      <p class="caption">JPG, PNG, HEIC o PDF de hasta {{ max_file_bytes // 1024 // 1024 }} MB. Puedes subir varios.</p>
    </div>
    <button class="button" data-action="open-camera">{{ icon("camera-outline") }} Tomar foto</button>
    <button class="button button-secondary" data-action="open-files">{{ icon("document-outline") }} Elegir fotos o archivos</button>
    <button class="button button-text cancel-button" data-action="close-dialog">Cancelar</button>
  </div>
</dialog>
<input id="camera-input" type="file" accept="image/*" capture="environment" hidden>
<input id="files-input" type="file" accept="image/jpeg,image/png,image/heic,image/heif,application/pdf,.heic" multiple hidden>

<dialog class="dialog" id="password-dialog" aria-labelledby="password-heading">
  <form class="stack" method="dialog">
    <span class="icon-circle tone-info">{{ icon("lock-closed-outline") }}</span>
    <h2 class="heading" id="password-heading">Este PDF tiene contraseña</h2>
    <p class="secondary">Escríbela para abrir <strong class="dialog-subject"></strong>. No la guardamos.</p>
    <label class="field">
      <span class="caption">Contraseña del PDF</span>
      <input class="input" type="text" required autocomplete="off" autocapitalize="none" autocorrect="off"
             spellcheck="false" enterkeyhint="send" aria-describedby="password-errors" autofocus>
    </label>
    <div class="dialog-errors" id="password-errors" role="alert"></div>
    <button class="button" value="confirm">Subir PDF</button>
    <button class="button button-secondary" type="button" data-action="close-dialog">No subirlo</button>
  </form>
</dialog>

<dialog class="dialog" id="remove-dialog" aria-labelledby="remove-heading">
  <form class="stack" method="dialog">
    <span class="icon-circle tone-danger">{{ icon("trash-outline") }}</span>
    <h2 class="heading" id="remove-heading" tabindex="-1" autofocus>¿Quitar este archivo?</h2>
    <p class="secondary dialog-subject"></p>
    <div class="dialog-errors" role="alert"></div>
    <button class="button button-danger" value="confirm">Quitar archivo</button>
    <button class="button button-secondary" type="button" data-action="close-dialog">Conservarlo</button>
  </form>
</dialog>
