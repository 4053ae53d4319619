import type { Role } from '@/lib/api/generated';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  broker: 'Un asesor ve solo sus propios clientes, su meta y sus comisiones.',
  admin: 'Un administrador ve toda la agencia y maneja usuarios, metas, bancos y comisiones.',
};
