export interface Login {
  username: string;
  password: string;
}

export const TEST_LOGIN: Login = { username: 'root', password: 'harbour-lights' };

/** Holds every character that needs percent-encoding in a URL's user information. */
export const SPECIAL_CHARACTER_LOGIN: Login = { username: 'root', password: 'p@:/#?% +&ä' };
