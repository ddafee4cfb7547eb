export const services = {
  title: 'Serviços',
  add: 'Novo serviço',
  edit: 'Editar serviço',
  name: 'Nome do serviço',
  nameExample: 'Ex.: Corte degradê',
  price: 'Preço',
  duration: 'Duração',
  bookedStay: 'Quem já agendou mantém o preço e a duração de antes.',
  active: 'Ativos ({{total}})',
  archived: 'Arquivados ({{total}})',
  archive: 'Arquivar serviço',
  restore: 'Restaurar',
  restoreNamed: 'Restaurar {{name}}',
  archiveQuestion: 'Arquivar este serviço?',
  archiveEffect:
    'Ele sai do perfil, mas quem já agendou continua agendado. Você pode restaurar depois.',
  archiveConfirm: 'Arquivar',
  saved: 'Serviço salvo',
  wasArchived: 'Serviço arquivado',
  wasRestored: 'Serviço restaurado',
  emptyTitle: 'Nenhum serviço ativo',
  emptyMessage:
    'Os clientes só conseguem agendar quando há pelo menos um serviço.',
  errors: {
    too_many_services:
      'O limite é de 100 serviços ativos. Arquive um para continuar.',
  },
} as const;
