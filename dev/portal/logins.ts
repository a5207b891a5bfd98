export interface Login {
  name: string;
  password: string;
}

export const CONSUMER = {
  key: 'HollowlogStandInKey0',
  secret: 'StandInSecretThatOpensNothingOfAnyWorth0',
};

export const loginOf = (name: string): Login => ({ name, password: `${name}123` });

export const TEST_LOGINS: Login[] = ['ala', 'bartek'].map(loginOf);
