import { ApiProperty } from '@nestjs/swagger';

export class PageSize {
  @ApiProperty({ description: 'In PDF points, after crop and rotation.' })
  width!: number;

  @ApiProperty({ description: 'In PDF points, after crop and rotation.' })
  height!: number;
}
