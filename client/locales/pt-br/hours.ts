export const hours = {
  span: '{{from}} às {{to}}',
  breakSpan: 'Intervalo {{from}} às {{to}}',
  hasBreak: 'Intervalo',
  breakStarts: 'Início do intervalo',
  breakEnds: 'Fim do intervalo',
  repeat: 'Repetir em outros dias',
  apply: 'Aplicar',
  shop: {
    closed: 'Fechado',
    open: 'Abre neste dia',
    opens: 'Abre às',
    closes: 'Fecha às',
  },
  barber: {
    closed: 'Folga',
    open: 'Atende neste dia',
    opens: 'Entra às',
    closes: 'Sai às',
  },
} as const;
