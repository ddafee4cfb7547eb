export const wizard = {
  title: 'Nova barbearia',
  step: 'Etapa {{number}} de {{total}}',
  next: 'Próximo',
  later: 'Terminar depois',
  draftSaved: 'Rascunho salvo. Continue pela aba Conta.',
  name: {
    title: 'Como se chama a sua barbearia?',
    hint: 'É o nome que os clientes vão procurar.',
  },
  address: {
    title: 'Onde ela fica?',
    hint: 'Assim ela aparece para quem está por perto.',
  },
  phone: {
    title: 'Qual é o telefone?',
    hint: 'Ele aparece no perfil, para ligar ou chamar no WhatsApp.',
  },
  hours: {
    title: 'Quando ela abre?',
    hint: 'Toque em um dia para ajustar.',
  },
  services: {
    title: 'Quais são os serviços?',
    hint: 'Toque para ajustar o preço e a duração.',
  },
  usual: { cut: 'Corte', beard: 'Barba', both: 'Corte e barba' },
  addService: 'Adicionar serviço',
  removeService: 'Remover serviço',
  ownerIsBarber: 'Eu também atendo',
  ownerIsBarberOn: 'Os clientes já podem agendar com você.',
  ownerIsBarberOff: 'A agenda abre quando um barbeiro aceitar o seu convite.',
  publish: 'Publicar barbearia',
  published: 'Sua barbearia está no ar!',
} as const;
