/** The sample accounts that the dev panel signs in with one tap. */
export const testLogins = {
  customer: { label: 'Cliente: Lucas', identifier: 'lucas@aprumo.test' },
  premiumOwner: {
    label: 'Dono Premium: Jorge',
    identifier: 'jorge@aprumo.test',
  },
  premiumBarber: {
    label: 'Barbeiro Premium: Rafael',
    identifier: 'rafael@aprumo.test',
  },
  freeOwner: { label: 'Dona Grátis: Marina', identifier: 'marina@aprumo.test' },
  freeBarber: {
    label: 'Barbeiro Grátis: Tiago',
    identifier: 'tiago@aprumo.test',
  },
};
