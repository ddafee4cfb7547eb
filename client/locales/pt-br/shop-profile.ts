export const shopProfile = {
  title: 'Barbearia',
  book: 'Agendar',
  from: 'A partir de',
  fromPrice: 'A partir de {{price}}',
  notBookable:
    'Esta barbearia ainda não tem horários pelo app. Ligue ou chame no WhatsApp.',
  gone: {
    title: 'Barbearia não encontrada',
    message: 'Ela pode ter saído do Aprumo.',
    action: 'Ver outras barbearias',
  },
  open: 'Aberto',
  closed: 'Fechado',
  closesAt: 'até {{time}}',
  opensToday: 'abre às {{time}}',
  opensTomorrow: 'abre amanhã às {{time}}',
  opensOn: 'abre {{day}} às {{time}}',
  gallery: {
    title: 'O espaço',
    open: 'Ver fotos',
    viewer: 'Fotos de {{name}}',
    photo: 'Foto {{place}} de {{total}}',
    previous: 'Foto anterior',
    next: 'Próxima foto',
  },
  services: {
    title: 'Serviços',
    hint: 'Toque em um serviço para agendar.',
    all: 'Ver todos os {{total}} serviços',
  },
  team: { title: 'Equipe', bookWith: 'Agendar com {{name}}' },
  hours: {
    title: 'Funcionamento',
    hint: 'Toda semana',
    closures: 'Não abre nestes dias',
  },
  location: {
    title: 'Onde fica',
    map: 'Mapa com a localização de {{name}}',
    approximate: 'Local aproximado',
    approximateHint: 'O mapa marca o centro da cidade. Siga o endereço.',
  },
} as const;
