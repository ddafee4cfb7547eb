<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Termos de uso · Aprumo</title>
    <link rel="stylesheet" href="/static/site.css" />
  </head>
  <body class="document">
    <header>
      <a href="/">
        <img src="/static/icon.png" alt="" width="44" height="44" />
        <strong>Aprumo</strong>
      </a>
    </header>
    <main>
      <h1>Termos de uso</h1>
      <p>Atualizado em janeiro de 2027.</p>

      <p>
        O Aprumo é um serviço de agendamento e gestão para barbearias, oferecido
        por <strong>{{operator}}</strong>. Ao usar o app ou este site, você
        concorda com estes termos. A
        <a href="/privacidade">política de privacidade</a> explica como cuidamos
        dos seus dados.
      </p>

      <h2>Sua conta</h2>
      <p>
        Você entra com um código enviado ao seu celular ou e-mail. Não passe
        esse código a ninguém, e informe dados verdadeiros. Menores de 18 anos
        precisam da autorização de um responsável.
      </p>

      <h2>Para quem agenda</h2>
      <ul>
        <li>
          Agendar é grátis. O atendimento é prestado pela barbearia e pago
          diretamente a ela, que responde pelos preços e pela qualidade do
          serviço.
        </li>
        <li>
          Você pode cancelar ou remarcar até 2 horas antes. Depois disso, fale
          com a barbearia.
        </li>
        <li>
          A barbearia pode remarcar ou cancelar um horário, e você recebe um
          aviso. Lembretes dependem do aparelho e da conexão, e podem atrasar.
        </li>
      </ul>

      <h2>Para barbearias</h2>
      <ul>
        <li>
          Mantenha preços, horários e endereço corretos. Publique só fotos que
          você tem o direito de usar, com a permissão de quem aparece nelas.
          Elas continuam suas, e você nos autoriza a exibi-las no Aprumo.
        </li>
        <li>Use os dados dos clientes só para atendê-los.</li>
        <li>
          Saldos, comissões e relatórios são calculados com o que você registra.
          O Aprumo não movimenta dinheiro, não emite nota fiscal e não substitui
          um contador.
        </li>
      </ul>

      <h2>Plano Premium</h2>
      <ul>
        <li>
          O plano Grátis tem agendamentos ilimitados. O Premium acrescenta
          finanças, comissões, relatórios e o link de agendamento, para uma
          barbearia.
        </li>
        <li>
          A assinatura é mensal ou anual, cobrada pela App Store ou pelo Google
          Play, pelo preço mostrado antes da compra. Ela se renova
          automaticamente, a menos que você cancele na loja até 24 horas antes
          da renovação.
        </li>
        <li>
          Ao cancelar, o Premium vale até o fim do período pago. Depois, os
          recursos ficam bloqueados e os dados continuam guardados.
        </li>
        <li>
          Reembolsos, inclusive por arrependimento em 7 dias, são pedidos à
          loja.
        </li>
        <li>
          <strong
            >Excluir a conta, fechar a barbearia ou desinstalar o app não
            cancela a assinatura.</strong
          >
          Cancele na loja.
        </li>
      </ul>

      <h2>Uso indevido</h2>
      <p>
        É proibido fazer agendamentos falsos, passar-se por outra pessoa,
        publicar conteúdo ilegal ou ofensivo e tentar acessar dados alheios.
        Nesses casos, podemos remover o conteúdo e encerrar a conta. Para
        denunciar uma foto ou um perfil, escreva para
        <a href="mailto:{{contact}}">{{contact}}</a>.
      </p>

      <h2>Mudanças e lei aplicável</h2>
      <p>
        O serviço pode ter interrupções. Se estes termos mudarem, a nova versão
        será publicada aqui, com a data. Você pode
        <a href="/excluir-conta">excluir sua conta</a> quando quiser. Vale a lei
        brasileira, e nada aqui reduz os seus direitos de consumidor, inclusive
        o de usar o foro do seu domicílio.
      </p>
    </main>
  </body>
</html>
