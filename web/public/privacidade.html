<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Política de privacidade · Aprumo</title>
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
      <h1>Política de privacidade</h1>
      <p>Atualizado em janeiro de 2027.</p>

      <p>
        Esta página explica quais dados pessoais o Aprumo usa, para quê, e como
        você cuida deles. O controlador dos dados, nos termos da Lei Geral de
        Proteção de Dados (Lei 13.709/2018), é <strong>{{operator}}</strong>.
        Não vendemos dados nem mostramos anúncios.
      </p>

      <h2>O que guardamos e por quê</h2>
      <ul>
        <li>
          <strong>Sua conta:</strong> nome, celular e e-mail, para você entrar,
          receber avisos e ser reconhecido pela barbearia.
        </li>
        <li>
          <strong>Seus agendamentos:</strong> barbearia, serviços, horário,
          valor, forma de pagamento, observações, listas de espera e o nome de
          quem você agendar no seu lugar.
        </li>
        <li>
          <strong>De quem tem barbearia ou trabalha em uma:</strong> perfil,
          fotos, equipe, horários, comissões, chave Pix, despesas e a situação
          da assinatura.
        </li>
        <li>
          <strong>De clientes sem conta:</strong> o nome e o telefone que a
          barbearia anota no agendamento. Ela responde por essa anotação.
        </li>
        <li>
          <strong>Localização:</strong> só com a sua permissão, para buscar
          barbearias próximas. Não guardamos a sua posição, a menos que você a
          use para marcar a sua barbearia no mapa.
        </li>
        <li>
          <strong>Segurança e falhas:</strong> endereço IP, data e hora dos
          acessos, e relatórios de falha do app, com dados técnicos do aparelho
          e o número interno da conta.
        </li>
      </ul>
      <p>
        Tratamos esses dados para prestar o serviço que você pediu, para cumprir
        a lei e, no caso de segurança e falhas, por legítimo interesse. Este
        site não usa cookies: guarda no seu navegador só a sua sessão e uma
        cópia dos seus dados, apagadas quando você sai.
      </p>

      <h2>Quem vê os seus dados</h2>
      <ul>
        <li>
          O dono da barbearia em que você agenda e o barbeiro que atende veem
          seu nome, celular e agendamentos ali. Outras barbearias, não.
        </li>
        <li>
          O perfil de uma barbearia, com fotos, serviços e nomes da equipe, é
          público.
        </li>
        <li>
          Nossos provedores de hospedagem, e-mail e SMS tratam o necessário para
          manter o serviço e entregar códigos e avisos.
        </li>
        <li>
          O Google exibe o mapa (Google Maps) e recebe os relatórios de falha
          (Firebase Crashlytics). A Apple ou o Google cobram a assinatura; não
          vemos dados de cartão. Essas empresas podem tratar dados fora do
          Brasil.
        </li>
      </ul>
      <p>Tudo o que passa entre o seu aparelho e o Aprumo é criptografado.</p>

      <h2>Por quanto tempo</h2>
      <p>
        Enquanto a conta existir. Quando você a exclui, seu nome, contatos e
        observações somem na hora, e o restante da conta em até 30 dias. Os
        valores dos atendimentos continuam nas contas da barbearia, como
        “Cliente excluído”. Os registros de acesso ficam sob sigilo por 6 meses,
        como exige o Marco Civil da Internet (Lei 12.965/2014).
      </p>

      <h2>Seus direitos</h2>
      <p>
        No app, em <strong>Conta</strong>, você corrige seus dados, baixa uma
        cópia deles, escolhe quais avisos recebe e exclui a conta. Também é
        possível <a href="/excluir-conta">excluir a conta por este site</a>.
      </p>
      <p>
        Para confirmar o tratamento, saber com quem compartilhamos dados, pedir
        portabilidade, bloqueio ou anonimização, ou retirar um consentimento,
        escreva para <a href="mailto:{{contact}}">{{contact}}</a>. É gratuito, e
        respondemos em até 15 dias. Você também pode procurar a ANPD, a
        autoridade de proteção de dados.
      </p>

      <h2>Crianças</h2>
      <p>
        Crianças não devem criar conta. O responsável agenda por elas na própria
        conta, informando só o nome.
      </p>
    </main>
  </body>
</html>
