export const city = {
  label: 'Cidade',
  placeholder: 'Digite o nome da cidade',
  none: 'Nenhuma cidade com esse nome. Confira a grafia.',
  choose: 'Digite o nome e escolha a cidade na lista.',
} as const;
