export const print = {
  print: 'Imprimir',
  share: 'Compartilhar PDF',
  failed: 'Não foi possível gerar o documento. Tente novamente.',
  issued: 'Emitido pelo Aprumo em {{date}}',
  nothing: 'Nada neste período.',
} as const;
