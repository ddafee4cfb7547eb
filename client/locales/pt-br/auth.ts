import type { authErrors } from '@aprumo/domain/api/auth';

export const auth = {
  signIn: 'Entrar',
  signInOrSignUp: 'Entrar ou criar conta',
  identify: {
    title: 'Entre ou crie sua conta',
    hint: 'Sem senha: enviamos um código de 6 dígitos. Na primeira vez, sua conta é criada na hora.',
    label: 'Celular ou e-mail',
    placeholder: '(11) 98765-4321',
    email: 'E-mail',
    emailPlaceholder: 'nome@email.com',
    emailOnly: 'No momento, enviamos o código somente por e-mail.',
    send: 'Enviar código',
    consent: 'Ao continuar, você aceita os termos do Aprumo.',
  },
  code: {
    title: 'Digite o código',
    sms: 'Enviamos um SMS para {{to}}.',
    email: 'Enviamos um e-mail para {{to}}. Veja também a caixa de spam.',
    label: 'Código',
    hint: 'O código vale por 10 minutos.',
    resend: 'Reenviar código',
    resendIn: 'Reenviar em {{seconds}} s',
    resent: 'Enviamos um novo código',
    change: { sms: 'Trocar número', email: 'Trocar e-mail' },
  },
  profile: {
    title: 'Falta pouco',
    hint: 'Só perguntamos uma vez. É assim que você aparece na agenda da barbearia.',
    name: 'Seu nome',
    phone: 'Celular',
    phoneHint: 'Para falarem com você se algum horário mudar.',
  },
  errors: {
    code_wrong: 'Código incorreto. Confira e tente novamente.',
    code_expired: 'Este código não vale mais. Peça um novo.',
    sms_unavailable: 'No momento não enviamos SMS. Use um e-mail.',
    too_many_codes:
      'Enviamos no máximo 5 códigos por hora. Tente novamente mais tarde.',
    too_many_wrong_codes:
      'Foram 15 códigos incorretos em um dia. Tente novamente amanhã.',
    code_not_sent: 'Não conseguimos enviar o código. Tente novamente.',
  } satisfies Record<keyof typeof authErrors, string>,
} as const;
