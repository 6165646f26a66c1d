import Joi from 'joi';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailFormSchema = Joi.object({
  email: Joi.string()
    .trim()
    .lowercase()
    .email({tlds: false})
    .messages({'*': 'Enter an email address, like name@firm.co.uk'}),
});

export const linkFormSchema = Joi.object({
  accountNumber: Joi.string()
    .trim()
    .messages({'*': 'Enter your account number'}),
  linkCode: Joi.string().trim().messages({'*': 'Enter your link code'}),
});
