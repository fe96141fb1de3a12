export const mail = {
  magic: {
    subject: ['Your sign-in link', 'Kirjautumislinkkisi'],
    body: [
      'Open this link to sign in or to choose a new password:\n\n{{link}}\n\nIt works once, within {{minutes}} minutes. If you did not ask for it, you need do nothing.',
      'Avaa linkki, niin voit kirjautua sisään tai valita uuden salasanan:\n\n{{link}}\n\nLinkki toimii kerran ja on voimassa {{minutes}} minuuttia. Jos et tilannut sitä, sinun ei tarvitse tehdä mitään.',
    ],
  },
  invite: {
    subject: [
      '{{organisation}} invites you to record your working time',
      '{{organisation}} kutsuu sinut kirjaamaan työaikasi',
    ],
    body: [
      '{{by}} has invited you to join {{organisation}}. Open this link to create your account:\n\n{{link}}\n\nIn the phone app, use the invite code {{code}}. The invite is valid until {{until}}.',
      '{{by}} on kutsunut sinut yritykseen {{organisation}}. Luo tilisi avaamalla linkki:\n\n{{link}}\n\nPuhelinsovelluksessa käytä kutsukoodia {{code}}. Kutsu on voimassa {{until}} asti.',
    ],
  },
  news: ['{{body}}\n\nOpen the app: {{link}}', '{{body}}\n\nAvaa sovellus: {{link}}'],
} as const;
