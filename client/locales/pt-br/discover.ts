export const discover = {
  title: 'Descobrir',
  search: 'Buscar barbearia pelo nome',
  showMap: 'Mapa',
  showList: 'Lista',
  map: 'Mapa de barbearias',
  morePins: 'Mostrar mais barbearias',
  place: {
    useLocation: 'Usar minha localização',
    reason: 'Para ver as barbearias mais próximas.',
    locating: 'Buscando sua localização…',
    nearYou: 'Perto de você',
    change: 'Alterar',
    keep: 'Manter: {{place}}',
  },
  headings: {
    name: 'Resultados',
    position: 'Num raio de {{km}} km',
    city: 'Em {{city}} e arredores',
  },
  start: {
    title: 'Encontre sua barbearia',
    message: 'Diga onde você está ou busque pelo nome.',
  },
  noneHere: {
    title: 'Ainda não há barbearias por aqui',
    message: 'Tente uma cidade vizinha ou busque pelo nome.',
    action: 'Escolher outra cidade',
  },
  noneNamed: {
    message: 'Nenhuma com o nome “{{name}}”. Tente só uma parte dele.',
    action: 'Limpar busca',
  },
} as const;
