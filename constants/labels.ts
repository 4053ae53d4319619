import type { Tone } from './palette';

/** The stages that a credit passes through on its way to signing, in order. */
export const PIPELINE_STAGES = [
  'prospecto',
  'integracion',
  'enviado_banco',
  'autorizado',
  'avaluo',
  'formalizacion',
  'firmado',
] as const;

export const STAGES = [...PIPELINE_STAGES, 'rechazado', 'cancelado'] as const;

type Stage = (typeof STAGES)[number];

export const STAGE_LABELS: Record<Stage, string> = {
  prospecto: 'Prospecto',
  integracion: 'Integración',
  enviado_banco: 'Enviado al banco',
  autorizado: 'Autorizado',
  avaluo: 'Avalúo',
  formalizacion: 'Formalización',
  firmado: 'Firmado',
  rechazado: 'Rechazado',
  cancelado: 'Cancelado',
};

export const STAGE_TONES: Record<Stage, Tone> = {
  prospecto: 'neutral',
  integracion: 'warning',
  enviado_banco: 'info',
  autorizado: 'info',
  avaluo: 'info',
  formalizacion: 'info',
  firmado: 'success',
  rechazado: 'danger',
  cancelado: 'neutral',
};

export const PRODUCTS = [
  'adquisicion',
  'liquidez',
  'terreno',
  'construccion',
  'mejora',
  'cofinavit',
] as const;

export const PRODUCT_LABELS: Record<(typeof PRODUCTS)[number], string> = {
  adquisicion: 'Adquisición',
  liquidez: 'Liquidez',
  terreno: 'Terreno',
  construccion: 'Construcción',
  mejora: 'Mejora de hipoteca',
  cofinavit: 'Cofinavit',
};

export const ROLES = ['broker', 'admin'] as const;

export const ROLE_LABELS: Record<(typeof ROLES)[number], string> = {
  broker: 'Asesor',
  admin: 'Administrador',
};

export const ROLE_TONES: Record<(typeof ROLES)[number], Tone> = {
  broker: 'info',
  admin: 'success',
};
