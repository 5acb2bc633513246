import {
  codeAnswer,
  codeRequest,
  signedIn,
  user,
  userChanges,
  type CodeAnswer,
  type CodeRequest,
  type SignedIn,
  type User,
  type UserChanges,
} from '@farm/shared/contracts';
import { Body, Controller, Get, Patch, Post, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Replies } from '../http/replies';
import { acceptedLanguage, languageOf } from '../http/translate';
import { Caller, Public, type Account } from './access';
import { MeService } from './me.service';
import { SignInService } from './sign-in.service';

@Controller()
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly me: MeService,
  ) {}

  @Post('auth/otp/request')
  @Public()
  @Replies(null)
  requestCode(
    @Body({ schema: codeRequest }) { phone }: CodeRequest,
    @Req() request: FastifyRequest,
  ): Promise<void> {
    const language = acceptedLanguage(request.headers['accept-language']);
    return this.signIn.requestCode(phone, request.ip, language);
  }

  @Post('auth/otp/verify')
  @Public()
  @Replies(signedIn)
  verifyCode(
    @Body({ schema: codeAnswer }) { phone, code }: CodeAnswer,
    @Req() request: FastifyRequest,
  ): Promise<SignedIn> {
    return this.signIn.withCode(phone, code, languageOf(request));
  }

  @Post('auth/sign-out')
  @Replies(null)
  signOut(@Caller() caller: Account): Promise<void> {
    return this.me.signOut(caller);
  }

  @Get('me')
  @Replies(user)
  readMe(@Caller() caller: Account): Promise<User> {
    return this.me.read(caller.id);
  }

  @Patch('me')
  @Replies(user)
  changeMe(
    @Caller() caller: Account,
    @Body({ schema: userChanges }) changes: UserChanges,
  ): Promise<User> {
    return this.me.change(caller.id, changes);
  }
}
