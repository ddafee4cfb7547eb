export const site = {
  getApp: 'Baixar o app',
  goHome: 'Conhecer o Aprumo',
  myVisits: 'Meus horários',
  home: {
    customers: 'Para clientes',
    shops: 'Para barbearias',
    deleteAccount: 'Excluir minha conta',
  },
  invite: {
    title: 'Convite para a equipe',
    code: 'Seu código',
    steps: {
      install: 'Baixe o app Aprumo.',
      enter: 'Toque em “Tenho um convite” e digite o código.',
    },
    openApp: 'Já tenho o app',
    unknown: 'Convite não encontrado',
    askAgain: 'Peça um novo convite à barbearia.',
  },
  deletion: {
    title: 'Excluir conta',
    heading: 'Exclua sua conta do Aprumo',
    message:
      'Seu nome e seus contatos são apagados na hora, e o restante em até 30 dias. As barbearias guardam só os valores dos atendimentos.',
    signIn: 'Entrar para continuar',
    done: 'Conta excluída',
    doneMessage: 'Seus dados pessoais foram apagados.',
  },
} as const;
