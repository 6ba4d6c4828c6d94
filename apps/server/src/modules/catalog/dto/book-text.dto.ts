import { ApiProperty } from '@nestjs/swagger';

export class PageText {
  @ApiProperty({ type: 'integer' })
  index!: number;

  @ApiProperty()
  text!: string;
}

export class BookText {
  @ApiProperty({ type: [PageText] })
  pages!: PageText[];
}
